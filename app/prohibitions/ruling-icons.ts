import type { IconName } from '@/components/ui/icon';
import type { Ruling, RulingGroup } from '@/lib/content/prohibitions';

export const GROUP_ICONS: Record<RulingGroup, IconName> = {
  everyone: 'cancel',
  men: 'human-male',
  women: 'human-female',
  expiation: 'scale-balance',
  allowed: 'check-circle-outline',
  unconfirmed: 'help-circle-outline',
};

const ICONS_BY_RULING_ID: Record<string, IconName> = {
  hair: 'content-cut',
  nails: 'hand-back-right-outline',
  perfume: 'scent',
  gloves: 'hand-back-left',
  hunting: 'bow-arrow',
  'marriage-contract': 'file-sign',
  proposal: 'ring',
  intimacy: 'heart-off-outline',
  quarrelling: 'chat-remove-outline',
  'haram-sanctity': 'tree-outline',
  'fitted-clothes': 'tshirt-crew-outline',
  'head-covering': 'hat-fedora',
  'face-covering': 'cancel',
  niqab: 'cancel',
  forgetting: 'head-question-outline',
  need: 'medical-bag',
  bathing: 'shower-head',
  soap: 'hand-wash-outline',
  'changing-clothes': 'washing-machine',
  accessories: 'glasses',
  shade: 'umbrella-outline',
  'men-shoes': 'shoe-print',
  'women-clothes': 'hanger',
  'broken-nail': 'bandage',
  kohl: 'eye-outline',
  fishing: 'fish',
  'harmful-animals': 'snake',
  sunscreen: 'weather-sunny',
  toiletries: 'lotion-outline',
};

export function getRulingIcon({ id, group }: Ruling): IconName {
  return ICONS_BY_RULING_ID[id] ?? GROUP_ICONS[group];
}
