import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { ExportOptions } from '../../../src/components/privacy/ExportOptions.js';
import { ExportProgress } from '../../../src/components/privacy/ExportProgress.js';
import { ExportResult } from '../../../src/components/privacy/ExportResult.js';
import { useAction } from '../../../src/hooks/useAction.js';
import { useServices } from '../../../src/hooks/useServices.js';

export default function ExportScreen() {
  const { dataExport } = useServices();
  const { status, percent, manifest, byteCount } = useStore(dataExport.store);
  const [includesAudio, setIncludesAudio] = useState(true);
  const [share] = useAction(() => dataExport.share());
  useEffect(() => dataExport.discard, [dataExport]);

  if (status === 'running') {
    return <ExportProgress percent={percent} onCancel={dataExport.discard} />;
  }
  if (status === 'ready') {
    return <ExportResult manifest={manifest} byteCount={byteCount} onShare={share} />;
  }
  return (
    <ExportOptions
      failure={status === 'idle' ? null : status}
      includesAudio={includesAudio}
      onChangeAudio={setIncludesAudio}
      onStart={() => dataExport.run({ includesAudio })}
    />
  );
}
