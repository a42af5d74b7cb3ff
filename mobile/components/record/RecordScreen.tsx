import type { PropsWithChildren } from 'react';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { FORM_ROUTES, type FormEntity } from '@/constants/routes';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { DeleteRecordButton } from './DeleteRecordButton';

interface RecordScreenProps {
  entity: FormEntity;
  id: string;
  title: string;
  subtitle?: string;
  canDelete?: boolean;
  deleteConsequence: string;
}

/** The frame of a detail screen, with its edit, delete and history buttons. */
export function RecordScreen({
  entity,
  id,
  canDelete = true,
  deleteConsequence,
  children,
  ...headerProps
}: PropsWithChildren<RecordScreenProps>) {
  const navigation = useAppNavigation();
  return (
    <Screen
      {...headerProps}
      actions={
        <>
          <IconButton
            icon="create-outline"
            label={`Edit ${entity}`}
            onPress={() => navigation.navigate(FORM_ROUTES[entity], { id })}
          />
          {canDelete && (
            <DeleteRecordButton entity={entity} id={id} consequence={deleteConsequence} />
          )}
        </>
      }
    >
      <ScrollContent>
        {children}
        <Button
          variant="text"
          icon="time-outline"
          label="Edit history"
          onPress={() => navigation.navigate('EditHistory', { entity, id })}
        />
      </ScrollContent>
    </Screen>
  );
}
