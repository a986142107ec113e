import { listed } from '@/services/words';

import { Text } from './Text';

interface FieldsAtFaultProps {
  errors: object;
  /** What to call each field, in the form's order. */
  names: Record<string, string>;
}

/** For the footer of a form that is longer than the screen, whose errors may be out of sight. */
export function FieldsAtFault({ errors, names }: FieldsAtFaultProps) {
  const atFault = Object.entries(names)
    .filter(([field]) => field in errors)
    .map(([, name]) => name);
  if (atFault.length === 0) return null;
  return (
    <Text variant="detail" color="danger" className="text-center">
      Check {listed(atFault)}.
    </Text>
  );
}
