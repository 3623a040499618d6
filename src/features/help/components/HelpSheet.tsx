import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faCircleQuestion } from '@fortawesome/free-solid-svg-icons/faCircleQuestion';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FlatTouchable, Icon, Row, RowGroup, SearchField, Sheet, Text } from '../../../components';
import { spacing } from '../../../theme';
import { findHelpTopic, searchHelp, type HelpQuestion, type HelpTopic } from '../helpTopics';

function QuestionRow({ question, answer, screenTitle }: HelpQuestion): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <FlatTouchable
        role="button"
        aria-label={question}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Row
          title={question}
          subtitle={screenTitle}
          trailing={
            <Icon icon={isExpanded ? faChevronDown : faChevronRight} size={16} color="outline" />
          }
        />
      </FlatTouchable>
      {isExpanded && (
        <Text style={{ paddingHorizontal: spacing.l, paddingBottom: spacing.l }}>{answer}</Text>
      )}
    </View>
  );
}

function HelpContent({ topic }: { topic: HelpTopic }): ReactElement {
  const { t } = useTranslation('help');
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  const questions = isSearching ? searchHelp(query) : topic.questions;
  return (
    <>
      {!isSearching && <Text>{topic.summary}</Text>}
      <SearchField label={t('search')} value={query} onChange={setQuery} />
      {questions.length === 0 ? (
        <Text variant="supporting">{t('noResults')}</Text>
      ) : (
        <RowGroup>
          {questions.map(entry => (
            <QuestionRow key={`${entry.screenTitle}/${entry.question}`} {...entry} />
          ))}
        </RowGroup>
      )}
    </>
  );
}

interface HelpSheetProps {
  /** `null` closes the sheet. */
  routeName: string | null;
  onClose: () => void;
}

export function HelpSheet({ routeName, onClose }: HelpSheetProps): ReactElement {
  const { t } = useTranslation('help');
  const topic = routeName === null ? undefined : findHelpTopic(routeName);
  return (
    <Sheet
      isOpen={topic !== undefined}
      icon={faCircleQuestion}
      title={t('title', { screenTitle: topic?.title })}
      onClose={onClose}
    >
      {topic && <HelpContent topic={topic} />}
    </Sheet>
  );
}
