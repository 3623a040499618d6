import { createRoot } from 'react-dom/client';
import { listStories, type StoryModule } from '../storybook/listStories';
import { StoryShell } from '../storybook/StoryShell';
import './rendererSetup';

// Renders stories without Storybook's interface, for screenshots and the accessibility test.

declare global {
  interface Window {
    storyIds: string[];
    showStory: (storyId: string) => void;
  }
}

const storyModules = import.meta.glob<StoryModule>('../../src/**/*.stories.tsx', { eager: true });
const stories = Object.values(storyModules).flatMap(listStories);
const root = createRoot(document.getElementById('root') ?? document.body);

window.storyIds = stories.map(story => story.id);
window.showStory = storyId => {
  const story = stories.find(candidate => candidate.id === storyId);
  root.render(
    story && (
      <StoryShell key={story.id} {...story.parameters}>
        <story.Content />
      </StoryShell>
    ),
  );
};
