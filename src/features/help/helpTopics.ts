import { createSearchPredicate } from '../../../domain/core/search';
import { i18n } from '../../i18n';
import { NAMESPACES } from '../../i18n/resources';

const MAX_RESULT_COUNT = 12;

export interface HelpQuestion {
  question: string;
  answer: string;
  /** The screen that a search result belongs to. */
  screenTitle?: string;
}

export interface HelpTopic {
  title: string;
  summary: string;
  questions: HelpQuestion[];
}

function getTopicsByRouteName(): Map<string, HelpTopic> {
  const sections = NAMESPACES.map(
    namespace =>
      (i18n.getResource(i18n.language, namespace, 'help') ?? {}) as Record<string, HelpTopic>,
  );
  return new Map(sections.flatMap(section => Object.entries(section)));
}

export function findHelpTopic(routeName: string): HelpTopic | undefined {
  return getTopicsByRouteName().get(routeName);
}

/** Matches in a question come before matches in an answer. */
export function searchHelp(query: string): HelpQuestion[] {
  const isMatch = createSearchPredicate(query);
  return [...getTopicsByRouteName().values()]
    .flatMap(topic => topic.questions.map(entry => ({ ...entry, screenTitle: topic.title })))
    .filter(entry => isMatch(`${entry.screenTitle} ${entry.question} ${entry.answer}`))
    .sort((left, right) => Number(isMatch(right.question)) - Number(isMatch(left.question)))
    .slice(0, MAX_RESULT_COUNT);
}
