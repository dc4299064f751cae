import EmptyState from '../../components/EmptyState';
import Header from '../../components/Header';
import Screen from '../../components/Screen';
import {useEventSelector} from '../../hooks/useEventSelector';
import {selectRequests, selectSubmissions} from '../../store/documentsSlice';

/** Renders `component` with a submission and its request, unless the request was deleted. */
export default function SubmissionScope({submissionId, component: Component}) {
  const submission = useEventSelector(selectSubmissions)?.find(({id}) => id === submissionId);
  const request = useEventSelector(selectRequests)?.find(({id}) => id === submission?.requestId);

  if (!request) {
    return (
      <Screen>
        <Header title="Document" />
        <EmptyState
          icon="document-outline"
          title="No longer requested"
          hint="An organizer removed this request."
        />
      </Screen>
    );
  }
  return <Component key={submissionId} submission={submission} request={request} />;
}
