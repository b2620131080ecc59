import Heart from 'lucide-react-native/icons/heart';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Star from 'lucide-react-native/icons/star';
import {useTranslation} from 'react-i18next';
import Badge from '../../../components/Badge';
import AccentBadge from '../AccentBadge';

/** Why a member stays: the keeper's reason or its protection. A look-alike has no badge. */
export default function MemberBadge({member, keeperReason}) {
  const {t} = useTranslation();
  if (member.isKeeper) {
    return (
      <AccentBadge
        icon={Star}
        label={t(`clean.groups.reasons.${keeperReason}`)}
      />
    );
  }
  return (
    member.protection && (
      <Badge
        icon={member.protection === 'favorite' ? Heart : ShieldCheck}
        label={t(`clean.groups.protections.${member.protection}`)}
      />
    )
  );
}
