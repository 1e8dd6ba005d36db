import { initializeAuth } from 'firebase/auth';
import { app } from './firebase';
import { persistence } from './firebasePersistence';

/** In a module of its own, so that a reader who never signs in never loads it. */
export const auth = initializeAuth(app, { persistence });
