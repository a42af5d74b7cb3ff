import { formatAddress, type Jobsite } from '@lotline/core';
import { RecordLink } from '@/components/record/RecordLink';
import { ExpandableList } from '@/components/ui/ExpandableList';
import { IconButton } from '@/components/ui/IconButton';
import { SectionCard } from '@/components/ui/SectionCard';
import { useOpenDirections } from '@/hooks/useAddresses';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useChildRows } from '@/hooks/useRows';

function JobsiteLink({ jobsite }: { jobsite: Jobsite }) {
  const navigation = useAppNavigation();
  const openDirections = useOpenDirections(jobsite.address);
  return (
    <RecordLink
      entity="jobsite"
      row={jobsite}
      subtitle={formatAddress(jobsite.address) || 'No address'}
      onPress={() => navigation.navigate('JobsiteDetail', { id: jobsite.id })}
    >
      {openDirections && (
        <IconButton
          icon="navigate-outline"
          tone="blue"
          isRound
          label={`Directions to ${jobsite.label}`}
          onPress={openDirections}
        />
      )}
    </RecordLink>
  );
}

export function JobsiteSection({ accountId }: { accountId: string }) {
  const navigation = useAppNavigation();
  const jobsites = useChildRows('jobsite', accountId);
  const addJobsite = () => navigation.navigate('JobsiteForm', { defaults: { accountId } });
  return (
    <SectionCard
      title="Jobsites"
      count={jobsites.length}
      emptyHint="Add the properties where the work is."
      addButton={{ label: 'Add jobsite', onPress: addJobsite }}
    >
      <ExpandableList
        items={jobsites}
        itemName="jobsites"
        renderItem={(jobsite) => <JobsiteLink jobsite={jobsite} />}
      />
    </SectionCard>
  );
}
