import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import EmptyState from '../../components/EmptyState';
import {Row} from '../../components/Layout';
import ListRow from '../../components/ListRow';
import LoadingState from '../../components/LoadingState';
import Notice from '../../components/Notice';
import {List} from '../../components/ScrollViews';
import {useEventActions} from '../../hooks/useEventActions';
import {useEventSelector} from '../../hooks/useEventSelector';
import {selectVendors} from '../../store/membersSlice';
import {selectQuestions} from '../../store/requirementsSlice';
import {getMemberCategory} from '../../utils/members';
import {formatCount} from '../../utils/text';
import {listBriefStatuses} from './briefStatus';
import {useBriefActions} from './useBriefActions';
import {useLatestBriefs} from './useLatestBriefs';

function BulkActions({briefs, vendorsWithoutBrief}) {
  const {generateBriefs, sendBriefs} = useBriefActions();
  const staleBriefs = briefs.filter(brief => brief.sentAt && brief.isOutOfDate);
  const unsentBriefs = briefs.filter(brief => !brief.sentAt);

  return (
    <>
      {staleBriefs.length > 0 && (
        <Notice
          tone="warning"
          text={`${formatCount(staleBriefs.length, 'sent brief is', 'sent briefs are')} out of date.`}>
          <Button
            compact
            icon="refresh"
            label="Update and send"
            onPress={() => sendBriefs(staleBriefs)}
          />
        </Notice>
      )}
      {vendorsWithoutBrief.length > 0 && (
        <Button
          compact
          icon="sparkles-outline"
          label={`Generate ${formatCount(vendorsWithoutBrief.length, 'brief')}`}
          onPress={() => generateBriefs(vendorsWithoutBrief.map(vendor => vendor.id))}
        />
      )}
      {unsentBriefs.length > 0 && (
        <Button
          compact
          icon="paper-plane-outline"
          label={`Send ${formatCount(unsentBriefs.length, 'brief')}`}
          onPress={() => sendBriefs(unsentBriefs)}
        />
      )}
    </>
  );
}

export default function BriefsScreen() {
  const {openScreen} = useEventActions();
  const briefs = useLatestBriefs();
  const questions = useEventSelector(selectQuestions);
  const vendors = useEventSelector(selectVendors);
  if (!briefs || !questions) {
    return <LoadingState />;
  }

  const briefsByVendorId = new Map(briefs.map(brief => [brief.vendorId, brief]));
  return (
    <List
      data={vendors}
      header={
        <>
          <Row wrap>
            <Button
              compact
              fill
              variant="secondary"
              label="Questions"
              onPress={() => openScreen('Questions')}
            />
            <Button
              compact
              fill
              variant="secondary"
              label="Venue answers"
              onPress={() => openScreen('Answers')}
            />
            <Button
              compact
              fill
              variant="secondary"
              label="Totals"
              onPress={() => openScreen('Totals')}
            />
          </Row>
          <BulkActions
            briefs={briefs}
            vendorsWithoutBrief={vendors.filter(vendor => !briefsByVendorId.has(vendor.id))}
          />
        </>
      }
      renderItem={({item: vendor}) => (
        <ListRow
          leading={<Avatar icon={getMemberCategory(vendor).icon} />}
          title={vendor.displayName}
          onPress={() => openScreen('BriefPreview', {vendorId: vendor.id})}>
          <Row wrap gap="xs">
            {listBriefStatuses(briefsByVendorId.get(vendor.id)).map(status => (
              <Chip key={status.label} {...status} />
            ))}
          </Row>
        </ListRow>
      )}
      ListEmptyComponent={
        <EmptyState
          icon="reader-outline"
          title="No vendors yet"
          hint="Invite vendors from People, and each gets a one-page brief."
        />
      }
    />
  );
}
