import { CONTACT_METHODS, type ContactMethod } from '@lotline/core';
import { useQuery } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { z } from 'zod';
import { useDevice, useServices } from '@/context/AppContext';
import { parseJson } from '@/utils/parseJson';

const CONTACT_ATTEMPT_KEY = 'contactAttempt';

const contactAttemptSchema = z.object({
  contactId: z.string(),
  method: z.enum(CONTACT_METHODS),
  startedAt: z.number(),
});

export function useCanPlaceCalls(): boolean {
  const { links } = useDevice();
  return (
    useQuery({
      queryKey: ['canPlaceCalls'],
      queryFn: () => links.canPlaceCalls(),
      staleTime: Infinity,
      gcTime: Infinity,
    }).data ?? false
  );
}

/** Returns a function that opens the dialler, the messages app or the mail app. */
export function useStartContactAttempt() {
  const { links } = useDevice();
  const { engine, storage } = useServices();

  return async function startContactAttempt(contactId: string, method: ContactMethod, url: string) {
    // Stored first, because the system can end the app during a call. A full disk must not stop it.
    const attempt = { contactId, method, startedAt: engine.getTime() };
    await storage.writeValue(CONTACT_ATTEMPT_KEY, JSON.stringify(attempt)).catch(noop);
    await links.openUrl(url).catch(async (cause: unknown) => {
      await storage.removeKeys([CONTACT_ATTEMPT_KEY]);
      throw new Error(`This phone has no app that can start the ${method}`, { cause });
    });
  };
}

/** The call, text or email that the user left the app for, once they are back. */
export function useUnloggedContactAttempt() {
  const { events } = useDevice();
  const { storage } = useServices();
  const [attempt, setAttempt] = useState<z.output<typeof contactAttemptSchema>>();

  useEffect(() => {
    function loadAttempt(isForeground: boolean) {
      if (!isForeground) return;
      storage
        .readValue(CONTACT_ATTEMPT_KEY)
        .then((text) => setAttempt(parseJson(contactAttemptSchema, text)), noop);
    }
    loadAttempt(true);
    return events.subscribeToForeground(loadAttempt);
  }, [events, storage]);

  function clearAttempt() {
    setAttempt(undefined);
    storage.removeKeys([CONTACT_ATTEMPT_KEY]).catch(noop);
  }

  return { attempt, clearAttempt };
}
