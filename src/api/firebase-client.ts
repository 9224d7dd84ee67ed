import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import {
  getReactNativePersistence,
  initializeAuth,
  type Auth,
  type Persistence,
} from 'firebase/auth';
import { getFirestore, setLogLevel, type Firestore } from 'firebase/firestore/lite';

export interface FirebaseClient {
  auth: Auth;
  firestore: Firestore;
}

export function initializeFirebase(
  options: FirebaseOptions,
  persistence: Persistence = getReactNativePersistence(AsyncStorage),
): FirebaseClient {
  // Firestore logs the whole body of a failed write, notes included.
  setLogLevel('silent');
  const app = initializeApp(options);
  return { auth: initializeAuth(app, { persistence }), firestore: getFirestore(app) };
}
