import { connectAdmin } from 'afterword-functions/src/firestore/connectAdmin';
import { createProfileFunctions } from 'afterword-functions/src/profile/createProfileFunctions';

export const { createProfile } = createProfileFunctions(connectAdmin());
