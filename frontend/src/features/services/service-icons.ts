import type { Service, ServiceCategory } from '@family-care/domain';
import type { LucideIcon } from 'lucide-react-native';
import Bandage from 'lucide-react-native/icons/bandage';
import Brain from 'lucide-react-native/icons/brain';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import FileText from 'lucide-react-native/icons/file-text';
import Footprints from 'lucide-react-native/icons/footprints';
import Hand from 'lucide-react-native/icons/hand';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShowerHead from 'lucide-react-native/icons/shower-head';
import Smile from 'lucide-react-native/icons/smile';
import Soup from 'lucide-react-native/icons/soup';
import Speech from 'lucide-react-native/icons/speech';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Wrench from 'lucide-react-native/icons/wrench';

const byCategory: Record<ServiceCategory, LucideIcon> = {
  homeCare: HandHeart,
  physio: PersonStanding,
  health: Stethoscope,
  homeMaintenance: House,
};

const byId = new Map<string, LucideIcon>([
  ['home-cleaning', SprayCan],
  ['post-operative-care', Bandage],
  ['free-advice', MessageCircle],
  ['convalescence-help', Soup],
  ['home-rehabilitation', Dumbbell],
  ['psychology', Brain],
  ['speech-therapy', Speech],
  ['occupational-therapy', Hand],
  ['podiatry', Footprints],
  ['dental-services', Smile],
  ['bathtub-to-shower', ShowerHead],
  ['handyman', Wrench],
  ['total-protection', ShieldCheck],
  ['custom-quote', FileText],
]);

/** A service that an operator added gets its category's icon. */
export function iconOf({ id, category }: Service): LucideIcon {
  return byId.get(id) ?? byCategory[category];
}
