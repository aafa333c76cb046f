import { adminFirestore, silenceFirebaseWarnings } from './emulators';

silenceFirebaseWarnings();

afterAll(() => adminFirestore.terminate());
