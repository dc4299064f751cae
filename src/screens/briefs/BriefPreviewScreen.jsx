import Button from '../../components/Button';
import Chip from '../../components/Chip';
import EmptyState from '../../components/EmptyState';
import Footer from '../../components/Footer';
import Header from '../../components/Header';
import {Row} from '../../components/Layout';
import Screen from '../../components/Screen';
import {ScrollBody} from '../../components/ScrollViews';
import {useEventSelector} from '../../hooks/useEventSelector';
import {selectMembersById} from '../../store/membersSlice';
import {listBriefStatuses, needsSending} from './briefStatus';
import BriefView from './BriefView';
import {useBriefActions} from './useBriefActions';
import {useLatestBriefs} from './useLatestBriefs';

export default function BriefPreviewScreen({route}) {
  const {vendorId} = route.params;
  const {generateBriefs, sendBriefs} = useBriefActions();
  const vendor = useEventSelector(selectMembersById)[vendorId];
  const brief = useLatestBriefs().find(other => other.vendorId === vendorId);

  return (
    <Screen>
      <Header title={vendor.displayName} subtitle="Brief preview" />
      {brief ? (
        <ScrollBody refreshable>
          <Row wrap gap="xs">
            {listBriefStatuses(brief).map(status => (
              <Chip key={status.label} {...status} />
            ))}
          </Row>
          <BriefView brief={brief} />
        </ScrollBody>
      ) : (
        <EmptyState
          icon="reader-outline"
          title="No brief yet"
          hint="A brief collects this vendor’s moments, answers and documents on one page."
        />
      )}
      {needsSending(brief) && (
        <Footer>
          {!brief || brief.isOutOfDate ? (
            <Button label="Generate brief" onPress={() => generateBriefs([vendorId])} />
          ) : (
            <Button
              icon="paper-plane-outline"
              label="Send brief"
              onPress={() => sendBriefs([brief])}
            />
          )}
        </Footer>
      )}
    </Screen>
  );
}
