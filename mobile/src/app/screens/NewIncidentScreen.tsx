import { IncidentForm } from '@/features/incidents/components/IncidentForm';
import type { ScreenProps } from '@/services/routes';

export function NewIncidentScreen({ route, navigation }: ScreenProps<'NewIncident'>) {
  return (
    <IncidentForm
      loanId={route.params.loanId}
      onOpened={({ id }) => navigation.replace('Incident', { id })}
    />
  );
}
