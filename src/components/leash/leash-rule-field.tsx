import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@/components/ui/choice-chips';
import { LEASH_RULES } from '@/constants/enums';
import type { LeashRule } from '@/lib/leash/schedule';

interface LeashRuleFieldProps {
  label: string;
  hint?: string;
  value: LeashRule | null;
  onChange: (rule: LeashRule) => void;
}

export function LeashRuleField(props: LeashRuleFieldProps): ReactNode {
  const { t } = useTranslation();
  const options = LEASH_RULES.map((rule) => ({ value: rule, label: t(`leash.rule.${rule}`) }));
  return <ChoiceChips {...props} options={options} />;
}
