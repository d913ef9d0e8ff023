import { reaction } from 'mobx';
import { useState } from 'react';
import { currentUser, session } from './session';

/** Makes a hook for a store that lives as long as one sign-in, so that nothing passes to the next user. */
export function perAccount<Store>(create: (userId: string) => Store): () => Store {
  let store: Store | undefined;
  reaction(
    () => session.user?.id,
    () => {
      store = undefined;
    },
  );
  return function useStore() {
    return useState(() => {
      store ??= create(currentUser().id);
      return store;
    })[0];
  };
}

/** For screens behind the sign-in. It stays the same while they close after a sign-out. */
export function useUserId(): string {
  return useState(() => currentUser().id)[0];
}
