import {useDispatch} from 'react-redux';
import Header from '../../components/Header';
import IconButton from '../../components/IconButton';
import {useDevice} from '../../context/DeviceContext';
import {useEvent} from '../../context/EventContext';
import {useOverlays} from '../../context/OverlayContext';
import {useEventActions} from '../../hooks/useEventActions';
import {useEventSelector} from '../../hooks/useEventSelector';
import {fetchCalendarSubscription} from '../../services/eventService';
import {shareExport} from '../../store/fileActions';
import {selectVendors} from '../../store/membersSlice';
import {toMemberOption} from '../../utils/members';
import {joinDetails} from '../../utils/text';

export default function EventHeader() {
  const dispatch = useDispatch();
  const {system} = useDevice();
  const {event, isOrganizer, formatter} = useEvent();
  const {openScreen, sendRequest} = useEventActions();
  const {chooseOption, showMenu} = useOverlays();
  const vendors = useEventSelector(selectVendors);

  function shareFile(resource, extension, title, query = '') {
    return dispatch(
      shareExport({
        path: `/events/${event.id}/exports/${resource}.${extension}${query}`,
        title: `${title} - ${event.name}`,
        extension,
      }),
    );
  }

  async function shareVendorTimeline() {
    const vendorId = isOrganizer
      ? await chooseOption({
          title: 'Run-of-show for',
          options: vendors.map(toMemberOption),
          emptyText: 'No vendors found.',
        })
      : event.memberId;
    return vendorId && shareFile('timeline', 'pdf', 'Run-of-show', `?vendorId=${vendorId}`);
  }

  async function subscribeToCalendar() {
    const {url} = await sendRequest(fetchCalendarSubscription);
    return showMenu('Subscribe in your calendar', [
      {label: 'Open in my calendar app', icon: 'calendar-outline', run: () => openCalendarApp(url)},
      {
        label: 'Share the link',
        detail: 'For Google Calendar or Outlook: add it “from URL”.',
        icon: 'link-outline',
        run: () => system.shareText(url),
      },
    ]);
  }

  /** Many Android phones have no app for the `webcal` scheme. */
  function openCalendarApp(url) {
    return system.openUrl(url.replace(/^https?/, 'webcal')).catch(() => system.shareText(url));
  }

  const menuItems = [
    isOrganizer && {
      label: 'Edit event',
      icon: 'create-outline',
      run: () => openScreen('EventForm'),
    },
    isOrganizer && {
      label: 'Duplicate event',
      icon: 'copy-outline',
      run: () => openScreen('DuplicateEvent'),
    },
    {
      label: 'Share run-of-show (PDF)',
      icon: 'document-text-outline',
      run: () => shareFile('timeline', 'pdf', 'Run-of-show'),
    },
    {
      label: isOrganizer ? 'Share one vendor’s moments (PDF)' : 'Share my moments (PDF)',
      icon: 'person-outline',
      run: shareVendorTimeline,
    },
    {
      label: 'Export timeline (CSV)',
      icon: 'grid-outline',
      run: () => shareFile('timeline', 'csv', 'Run-of-show'),
    },
    isOrganizer && {
      label: 'Share approved documents (ZIP)',
      icon: 'archive-outline',
      run: () => shareFile('compliance', 'zip', 'Documents'),
    },
    {label: 'Subscribe in your calendar', icon: 'calendar-outline', run: subscribeToCalendar},
  ];

  return (
    <Header
      title={event.name}
      subtitle={joinDetails(formatter.formatEventDates(event), event.venueName)}>
      <IconButton
        icon="ellipsis-horizontal"
        label="Event actions"
        onPress={() => showMenu(event.name, menuItems)}
      />
    </Header>
  );
}
