import { connectAdmin } from 'afterword-functions/src/firestore/connectAdmin';
import { createRecapFunctions } from 'afterword-functions/src/recaps/createRecapFunctions';

export const { generateRecap } = createRecapFunctions(connectAdmin());
