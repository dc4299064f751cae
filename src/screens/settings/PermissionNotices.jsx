import {useEffect, useState} from 'react';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import {useDevice} from '../../context/DeviceContext';

async function listNotices({notifications, pickers, system}) {
  const {isDenied, allowsExactAlarms} = await notifications.getPermissions();
  return [
    isDenied && {
      text: 'Notifications are off. Badges in the app still show what’s new.',
      label: 'Allow notifications',
      onPress: system.openSettings,
    },
    !isDenied &&
      !allowsExactAlarms && {
        text: 'Alerts before your moments may arrive late.',
        label: 'Allow alarms',
        onPress: notifications.openAlarmSettings,
      },
    (await pickers.isCameraDenied()) && {
      text: 'Camera access is off, so uploads use the file picker.',
      label: 'Allow camera',
      onPress: system.openSettings,
    },
  ].filter(Boolean);
}

/** Explains each denied permission and links to the system settings. */
export default function PermissionNotices() {
  const device = useDevice();
  const [notices, setNotices] = useState([]);

  useEffect(() => {
    const updateNotices = () => listNotices(device).then(setNotices);
    updateNotices();
    return device.lifecycle.subscribe(updateNotices);
  }, [device]);

  return notices.map(({text, label, onPress}) => (
    <Notice key={label} tone="warning" text={text}>
      <Button compact variant="secondary" label={label} onPress={onPress} />
    </Notice>
  ));
}
