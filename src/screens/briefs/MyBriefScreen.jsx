import Badge from '../../components/Badge';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import {Row} from '../../components/Layout';
import ListRow from '../../components/ListRow';
import LoadingState from '../../components/LoadingState';
import Notice from '../../components/Notice';
import {ScrollBody} from '../../components/ScrollViews';
import Text from '../../components/Text';
import {useEvent} from '../../context/EventContext';
import {useEventActions} from '../../hooks/useEventActions';
import {useEventSelector} from '../../hooks/useEventSelector';
import {selectAttentionCounts} from '../../store/attentionCounts';
import {selectBriefs} from '../../store/briefsSlice';
import {selectQuestions} from '../../store/requirementsSlice';
import {selectMoments} from '../../store/timelineSlice';
import {hasStaleMoments} from './briefStatus';
import BriefView from './BriefView';

function RequirementsRow({questionCount}) {
  const {openScreen} = useEventActions();
  const unansweredCount = useEventSelector(selectAttentionCounts).Briefs;
  return (
    <ListRow
      icon="clipboard-outline"
      title="My requirements"
      detail={`${questionCount - unansweredCount} of ${questionCount} answered`}
      trailing={unansweredCount > 0 ? <Badge count={unansweredCount} /> : undefined}
      onPress={() => openScreen('Answers')}
    />
  );
}

export default function MyBriefScreen() {
  const {event, formatter} = useEvent();
  const {openScreen} = useEventActions();
  const briefs = useEventSelector(selectBriefs);
  const questions = useEventSelector(selectQuestions);
  const moments = useEventSelector(selectMoments);
  if (!briefs || !questions || !moments) {
    return <LoadingState />;
  }

  const brief = briefs.find(({vendorId}) => vendorId === event.memberId);
  return (
    <ScrollBody refreshable>
      {questions.length > 0 && <RequirementsRow questionCount={questions.length} />}
      {brief ? (
        <>
          <Row wrap>
            <Text role="heading" variant="heading">
              My brief
            </Text>
            <Text
              variant="detail"
              secondary>{`Version ${brief.version} · Sent ${formatter.formatDateTime(brief.sentAt)}`}</Text>
          </Row>
          {hasStaleMoments(brief, moments) && (
            <Notice tone="warning" text="Your moments have changed since this brief was sent.">
              <Button
                compact
                label="See my current moments"
                onPress={() => openScreen('Timeline', {filter: 'mine'})}
              />
            </Notice>
          )}
          <BriefView brief={brief} />
        </>
      ) : (
        <EmptyState
          icon="reader-outline"
          title="No brief yet"
          hint="Answer the questions above. The organizers will send you one page with everything for the day."
        />
      )}
    </ScrollBody>
  );
}
