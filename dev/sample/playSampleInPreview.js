import { Asset } from 'expo-asset';
import sampleModule from './conversation.aac';

/** Makes the fake recorder hear the sample conversation, from its start in each new session. */
export async function playSampleInPreview({ recorder, account }) {
  const response = await fetch(Asset.fromModule(sampleModule).uri);
  recorder.setAudio({ format: 'aac', bytes: new Uint8Array(await response.arrayBuffer()) });
  recorder.isRealTime = true;
  account.store.subscribe(({ userServices }) => {
    userServices?.recording.store.subscribe(({ status }) => {
      if (status === 'idle') recorder.rewind();
    });
  });
}
