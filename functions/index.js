// The production entry: every handler with its real adapters.
import { connectAdmin } from './src/firestore/connectAdmin.js';
import { createProfileFunctions } from './src/profile/createProfileFunctions.js';

const admin = connectAdmin();

export const { createProfile } = createProfileFunctions(admin);
