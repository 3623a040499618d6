import { renderAsync, screen } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import { resolve } from 'node:path';
import { listStories } from '../listStories';
import { StoryShell } from '../StoryShell';

const stories = readdirSync('src', { recursive: true })
  .filter(path => path.endsWith('.stories.tsx'))
  .flatMap(path => listStories(jest.requireActual(resolve('src', path))));

it.each(stories)('renders $id with every string inside Text', async ({ parameters, Content }) => {
  await renderAsync(
    <StoryShell {...parameters}>
      <Content />
    </StoryShell>,
  );
  const stringParents = screen.root.findAll(node =>
    node.children.some(child => typeof child === 'string'),
  );
  expect(new Set(stringParents.map(node => node.type))).toEqual(new Set(['Text']));
});
