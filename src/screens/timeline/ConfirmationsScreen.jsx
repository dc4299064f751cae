import ContactButtons from '../../components/ContactButtons';
import EmptyState from '../../components/EmptyState';
import Header from '../../components/Header';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import {List} from '../../components/ScrollViews';
import {useEvent} from '../../context/EventContext';
import {useEventSelector} from '../../hooks/useEventSelector';
import {selectVendors} from '../../store/membersSlice';
import {selectMoments} from '../../store/timelineSlice';
import {createVendorMomentLookup, needsConfirmation} from '../../utils/moments';

export default function ConfirmationsScreen() {
  const {event} = useEvent();
  const getVendorMoments = createVendorMomentLookup(useEventSelector(selectMoments));
  const rows = useEventSelector(selectVendors)
    .map(vendor => ({
      id: vendor.id,
      vendor,
      titles: getVendorMoments(vendor.id)
        .filter(moment => needsConfirmation(moment, vendor.id))
        .map(moment => moment.title),
    }))
    .filter(row => row.titles.length > 0);

  return (
    <Screen>
      <Header title="Not confirmed yet" subtitle={event.name} />
      <List
        data={rows}
        renderItem={({item: {vendor, titles}}) => (
          <ListRow
            title={vendor.displayName}
            detail={`${titles.length} to confirm: ${titles.join(', ')}`}
            detailLineCount={4}
            accessory={<ContactButtons member={vendor} />}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="checkmark-done-outline"
            title="Nothing to chase"
            hint="No vendor has a moment left to confirm."
          />
        }
      />
    </Screen>
  );
}
