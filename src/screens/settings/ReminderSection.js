import {useNavigation} from '@react-navigation/native';
import {range} from 'es-toolkit';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Calendar from 'lucide-react-native/icons/calendar';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ListRow from '../../components/ListRow';
import ProBadge from '../../components/ProBadge';
import RadioCard from '../../components/RadioCard';
import Sheet from '../../components/Sheet';
import {useIsPro} from '../../hooks/useEntitlement';
import {useFormat} from '../../hooks/useFormat';
import {useServiceQuery} from '../../hooks/useServiceQuery';
import {useServices} from '../../hooks/useServices';
import {useSettings} from '../../hooks/useSettings';
import {useToast} from '../../hooks/useToast';
import SettingsSection from './SettingsSection';
import SwitchRow from './SwitchRow';

function WeekdayRow() {
  const {t} = useTranslation();
  const {formatWeekday} = useFormat();
  const [{reminderWeekday}, updateSettings] = useSettings();
  const [isChoosing, setIsChoosing] = useState(false);
  // 1 January 2024 was a Monday, so the day of that month is the ISO weekday.
  const getWeekdayName = weekday => formatWeekday(new Date(2024, 0, weekday));

  function selectWeekday(weekday) {
    updateSettings({reminderWeekday: weekday});
    setIsChoosing(false);
  }

  return (
    <>
      <ListRow
        icon={Calendar}
        title={t('settings.reminderDay')}
        description={getWeekdayName(reminderWeekday)}
        onPress={() => setIsChoosing(true)}
      />
      <Sheet
        isVisible={isChoosing}
        title={t('settings.reminderDay')}
        onClose={() => setIsChoosing(false)}>
        {range(1, 8).map(weekday => (
          <RadioCard
            key={weekday}
            title={getWeekdayName(weekday)}
            isSelected={weekday === reminderWeekday}
            onPress={() => selectWeekday(weekday)}
          />
        ))}
      </Sheet>
    </>
  );
}

export default function ReminderSection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {access, reminders} = useServices();
  const {showError} = useToast();
  const isPro = useIsPro();
  const [{reminderOn}] = useSettings();
  const {data: permission} = useServiceQuery(
    ['notificationAccess'],
    ({platform}) => platform.permissions.getNotificationAccess(),
    {refreshOn: ['reminderUpdated']},
  );
  const isBlocked = reminderOn && permission === 'denied';
  const rowProps = {
    icon: Bell,
    title: t('settings.weeklyReminder'),
    description: t('settings.reminderHint'),
  };
  const blockedProps = isBlocked && {
    icon: BellOff,
    tone: 'trash',
    description: t('settings.reminderBlocked'),
    descriptionColor: 'trash',
  };

  if (!isPro) {
    return (
      <SettingsSection title={t('settings.reminders')}>
        <ListRow {...rowProps} onPress={() => navigation.navigate('Paywall')}>
          <ProBadge />
        </ListRow>
      </SettingsSection>
    );
  }
  return (
    <SettingsSection title={t('settings.reminders')}>
      <SwitchRow
        {...rowProps}
        {...blockedProps}
        isOn={reminderOn}
        onChange={isOn => reminders.setEnabled(isOn).catch(showError)}
      />
      {isBlocked && (
        <ListRow
          icon={Bell}
          tone="neutral"
          title={t('common.openSettings')}
          onPress={access.openSettings}
        />
      )}
      {reminderOn && !isBlocked && <WeekdayRow />}
    </SettingsSection>
  );
}
