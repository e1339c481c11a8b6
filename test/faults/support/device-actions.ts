import {
  getDraftEditor,
  importWorkspace,
  restoreBackup,
  storePhoto,
  syncBackup,
  syncTeams,
  type Session,
} from '@sop/client';
import { buildStep, connectFakeOneDrive, createFakeMicrosoft, type FakeDrive } from '@sop/fakes';

/** What a device does in a process that gets killed. An action calls `onSaved` when the screen would say "Saved". */
export const DEVICE_ACTIONS = {
  /** Adds a step with a photo for each of `texts`, whose bytes are that text. */
  async addSteps(session: Session, { sopId, texts }: { sopId: string; texts: string[] }, onSaved) {
    const { client } = session.store.getState();
    const editor = await getDraftEditor(client, sopId);
    for (const text of texts) {
      const photo = await storePhoto(client, sopId, { bytes: Buffer.from(text), width: 4, height: 3 });
      editor.edit((content) => ({ ...content, steps: [...content.steps, buildStep({ text, photo })] }));
      await editor.flush();
      if (editor.store.getState().saveStatus === 'saved') onSaved(text);
    }
  },

  syncTeams: (session: Session) => syncTeams(session),

  async restoreBackup(session: Session, driveFiles: FakeDrive['files']) {
    const microsoft = createFakeMicrosoft();
    Object.assign(microsoft.getDrive(), { files: driveFiles, hasAppRoot: true });
    const { storage } = await connectFakeOneDrive(microsoft);
    await syncBackup(await restoreBackup(session, storage), storage);
  },

  importWorkspace: (session: Session, bytes: Uint8Array) =>
    importWorkspace(session, {
      byteCount: bytes.length,
      read: async (offset, byteCount) => bytes.subarray(offset, offset + byteCount),
    }),
};
