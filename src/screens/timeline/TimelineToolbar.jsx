import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import Button from '../../components/Button';
import ChoiceChips from '../../components/ChoiceChips';
import IconButton from '../../components/IconButton';
import {Row} from '../../components/Layout';
import {useEvent} from '../../context/EventContext';
import {useOverlays} from '../../context/OverlayContext';
import {useEventActions} from '../../hooks/useEventActions';
import {selectIsOffline} from '../../store/runtimeSlice';
import {spacing} from '../../theme';
import {needsConfirmation} from '../../utils/moments';
import {useMomentActions} from './useMomentActions';

const FILTERS = [
  {value: 'all', label: 'All'},
  {value: 'mine', label: 'Mine'},
];

function OrganizerControls({moments, isReadOnly}) {
  const {openScreen} = useEventActions();
  const {showMenu} = useOverlays();
  const countIds = field => moments.reduce((total, moment) => total + moment[field].length, 0);
  const menuItems = [
    {label: 'History', icon: 'receipt-outline', run: () => openScreen('History')},
    !isReadOnly && {
      label: 'Import moments',
      icon: 'download-outline',
      run: () => openScreen('Import'),
    },
  ];

  return (
    <>
      <Button
        compact
        fill
        variant="secondary"
        label={`${countIds('confirmedVendorIds')}/${countIds('taggedVendorIds')} confirmed`}
        onPress={() => openScreen('Confirmations')}
      />
      {!isReadOnly && (
        <Button
          compact
          icon="add"
          label="Add"
          accessibilityLabel="Add moment"
          onPress={() => openScreen('MomentForm')}
        />
      )}
      <IconButton
        icon="ellipsis-vertical"
        label="Timeline actions"
        onPress={() => showMenu('Timeline', menuItems)}
      />
    </>
  );
}

function VendorControls({moments, isReadOnly, filter, onChangeFilter}) {
  const {event} = useEvent();
  const {openScreen} = useEventActions();
  const {confirmMoments} = useMomentActions();
  const unconfirmedMoments = moments.filter(moment => needsConfirmation(moment, event.memberId));

  return (
    <>
      <ChoiceChips
        fill
        label="Show moments"
        options={FILTERS}
        value={filter}
        onChange={onChangeFilter}
      />
      {!isReadOnly && unconfirmedMoments.length > 1 && (
        <Button
          compact
          label={`Confirm all ${unconfirmedMoments.length}`}
          onPress={() => confirmMoments(unconfirmedMoments)}
        />
      )}
      <IconButton icon="receipt-outline" label="History" onPress={() => openScreen('History')} />
    </>
  );
}

export default function TimelineToolbar(props) {
  const {isOrganizer} = useEvent();
  const isReadOnly = useSelector(selectIsOffline);
  const Controls = isOrganizer ? OrganizerControls : VendorControls;
  return (
    <Row style={styles.toolbar}>
      <Controls {...props} isReadOnly={isReadOnly} />
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: {paddingTop: spacing.ms, paddingBottom: spacing.xs, paddingHorizontal: spacing.md},
});
