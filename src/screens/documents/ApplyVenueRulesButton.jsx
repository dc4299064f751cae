import {useState} from 'react';
import {useSelector} from 'react-redux';
import Button from '../../components/Button';
import {useDevice} from '../../context/DeviceContext';
import {useEventActions} from '../../hooks/useEventActions';
import {useEventSelector} from '../../hooks/useEventSelector';
import {applyVenueRules} from '../../services/eventService';
import {VENUE_RESPONDENT, selectAnswers, selectQuestions} from '../../store/requirementsSlice';
import {selectVenueRules} from '../../store/settingsSlice';
import {formatCount} from '../../utils/text';
import {listCoiRequirements} from './coiRequirements';

function getRequestKey({type, title, coiRequirements}) {
  return JSON.stringify([type, title.toLowerCase(), listCoiRequirements(coiRequirements)]);
}

/** Appears while the user has a venue rule that this event lacks. */
export default function ApplyVenueRulesButton({requests, compact}) {
  const {showToast} = useDevice();
  const {sendRequest} = useEventActions();
  const rules = useSelector(selectVenueRules);
  const questions = useEventSelector(selectQuestions) ?? [];
  const answers = useEventSelector(selectAnswers) ?? [];
  const [isApplied, setIsApplied] = useState(false);

  const requestKeys = requests.map(getRequestKey);
  const hasVenueAnswer = question =>
    answers.some(
      answer => answer.questionId === question.id && answer.vendorId === VENUE_RESPONDENT,
    );
  const lacksRequest = rules?.documentRules.some(
    rule => !requestKeys.includes(getRequestKey(rule)),
  );
  const lacksAnswer = questions.some(
    question => rules?.answers[question.key] && !hasVenueAnswer(question),
  );
  if (isApplied || !(lacksRequest || lacksAnswer)) {
    return null;
  }

  async function applyRules() {
    const {addedRequestCount, addedAnswerCount} = await sendRequest(applyVenueRules, {}, [
      'documents',
      'requirements',
    ]);
    setIsApplied(true);
    showToast({
      title: `Added ${formatCount(addedRequestCount, 'request')} and ${formatCount(addedAnswerCount, 'venue answer')}`,
    });
  }

  return (
    <Button
      compact={compact}
      variant="secondary"
      icon="business-outline"
      label="Apply my venue rules"
      onPress={applyRules}
    />
  );
}
