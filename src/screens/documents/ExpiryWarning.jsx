import Notice from '../../components/Notice';
import {useEvent} from '../../context/EventContext';
import {isCoiExpired} from '../../utils/documents';
import {formatCalendarDate} from '../../utils/timeFormat';

export default function ExpiryWarning({expiresOn}) {
  const {event} = useEvent();
  if (!expiresOn || !isCoiExpired(expiresOn, event, Date.now())) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      text={`A policy that expires on ${formatCalendarDate(expiresOn)} doesn’t cover the event. It won’t count until it’s renewed.`}
    />
  );
}
