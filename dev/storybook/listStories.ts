import { createElement, type ComponentType } from 'react';
import type { StoryParameters } from './StoryShell';

interface StoryAnnotations {
  title?: string;
  component?: ComponentType;
  render?: ComponentType;
  args?: object;
  parameters?: StoryParameters;
}

export type StoryModule = Record<string, StoryAnnotations> & { default: StoryAnnotations };

interface ListedStory {
  id: string;
  parameters: StoryParameters;
  Content: ComponentType;
}

/** Reads a Component Story Format module. */
export function listStories({ default: meta, ...stories }: StoryModule): ListedStory[] {
  return Object.entries(stories).map(([name, story]) => {
    const id = `${meta.title}/${name}`;
    const component = story.render ?? meta.render ?? meta.component;
    if (component === undefined) {
      throw new Error(`story ${id} has neither render nor component`);
    }
    return {
      id,
      parameters: { ...meta.parameters, ...story.parameters },
      Content: () => createElement(component, { ...meta.args, ...story.args }),
    };
  });
}
