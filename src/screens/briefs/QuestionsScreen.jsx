import {useState} from 'react';
import {v7 as generateUuid} from 'uuid';
import Button from '../../components/Button';
import ChoiceChips from '../../components/ChoiceChips';
import Header from '../../components/Header';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import {ScrollBody} from '../../components/ScrollViews';
import Section from '../../components/Section';
import {useOverlays} from '../../context/OverlayContext';
import {useEventActions} from '../../hooks/useEventActions';
import {useEventSelector} from '../../hooks/useEventSelector';
import {selectQuestions} from '../../store/requirementsSlice';
import {getQuestionIcon} from '../../utils/questions';
import {joinDetails} from '../../utils/text';
import {ANSWER_TYPES} from './answers';
import {TRADE_SCOPE_OPTIONS} from './QuestionFormScreen';
import {SUGGESTED_QUESTIONS} from './suggestedQuestions';

export default function QuestionsScreen() {
  const {enqueueWrites, openScreen} = useEventActions();
  const {confirmAction} = useOverlays();
  const [trade, setTrade] = useState('all');
  const questions = useEventSelector(selectQuestions).filter(question => question.trade === trade);
  const suggestions = SUGGESTED_QUESTIONS.filter(
    suggestion =>
      suggestion.trade === trade && !questions.some(({label}) => label === suggestion.label),
  );

  function addSuggestion(suggestion) {
    return enqueueWrites({
      type: 'createQuestion',
      description: `New question “${suggestion.label}”`,
      question: {id: generateUuid(), ...suggestion},
    });
  }

  async function deleteQuestion({id, label}) {
    if (
      await confirmAction({
        title: `Delete “${label}”?`,
        text: 'Its answers are deleted too.',
        confirmLabel: 'Delete',
        isDestructive: true,
      })
    ) {
      await enqueueWrites({
        type: 'deleteQuestion',
        description: `Deletion of “${label}”`,
        questionId: id,
      });
    }
  }

  return (
    <Screen>
      <Header title="Questions" subtitle="What you ask each trade" />
      <ScrollBody>
        <ChoiceChips
          label="Trade"
          options={TRADE_SCOPE_OPTIONS}
          value={trade}
          onChange={setTrade}
        />
        <Section title="Asked">
          {questions.map(question => (
            <ListRow
              key={question.id}
              icon={getQuestionIcon(question)}
              title={question.label}
              detail={joinDetails(
                ANSWER_TYPES[question.answerType].label,
                question.isPending && 'Pending',
              )}
              accessory={
                <IconButton
                  icon="trash-outline"
                  label={`Delete ${question.label}`}
                  onPress={() => deleteQuestion(question)}
                />
              }
              onPress={() => openScreen('QuestionForm', {question})}
            />
          ))}
          <Button
            compact
            variant="secondary"
            icon="add"
            label="Write a question"
            onPress={() => openScreen('QuestionForm', {question: {trade}})}
          />
        </Section>
        {suggestions.length > 0 && (
          <Section title="Suggested">
            {suggestions.map(suggestion => (
              <ListRow
                key={suggestion.label}
                label={`Add ${suggestion.label}`}
                title={suggestion.label}
                detail={ANSWER_TYPES[suggestion.answerType].label}
                trailing={<Icon name="add-circle" size={28} />}
                onPress={() => addSuggestion(suggestion)}
              />
            ))}
          </Section>
        )}
      </ScrollBody>
    </Screen>
  );
}
