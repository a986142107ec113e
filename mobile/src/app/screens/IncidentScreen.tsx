import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Comments } from '@/features/incidents/components/Comments';
import { IncidentReport } from '@/features/incidents/components/IncidentReport';
import { ProposalCard } from '@/features/incidents/components/ProposalCard';
import { useIncident } from '@/features/incidents/hooks/useIncident';
import { titleOf } from '@/features/incidents/wording';
import type { ScreenProps } from '@/services/routes';

export function IncidentScreen({ route }: ScreenProps<'Incident'>) {
  const query = useIncident(route.params.id);
  return (
    <Screen title={query.data ? titleOf(query.data) : 'Incident'} onRefresh={query.refetch}>
      <QueryView query={query} gone="Only the two people in a loan can see its incident.">
        {(incident) => (
          <>
            <ProposalCard incident={incident} />
            <IncidentReport incident={incident} />
            <Comments incident={incident} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
