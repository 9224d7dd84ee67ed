import { useServices } from '../../bootstrap/services';
import { useErrorHandler } from '../../bootstrap/use-error-handler';
import { UserFacingError } from '../../core/errors';
import { getRecordType, type JournalRecord } from '../../core/records';
import { useRequiredAccountStores } from '../../journal/use-journal';
import { useDialog } from '../../ui/DialogProvider';
import { IconButton } from '../../ui/IconButton';
import { formatRecordText } from './record-text';

export function ShareRecordButton({ record }: { record: JournalRecord }) {
  const { cacheFiles, sharing } = useServices();
  const { uid, journalStore } = useRequiredAccountStores();
  const dialog = useDialog();
  const handleError = useErrorHandler();

  const shareNotes = () => sharing.shareText(formatRecordText(record));

  async function shareDrawing(drawingId: string) {
    const png = await journalStore.readDrawingPng(drawingId);
    if (!png) throw new UserFacingError('Could not read the drawing');
    const cachePath = `${uid}/share/courtjot-${getRecordType(record)}-${record.date}.png`;
    await cacheFiles.writeBase64(cachePath, png);
    await sharing.shareFile(cachePath, 'image/png');
  }

  async function shareRecord() {
    if (!record.drawingId) return shareNotes();
    const content = await dialog.choose({
      title: 'Share this record',
      choices: [
        { label: 'Share notes as text', value: 'notes', variant: 'secondary' },
        { label: 'Share drawing as image', value: 'drawing', variant: 'secondary' },
        { label: 'Cancel', value: undefined, variant: 'plain' },
      ],
    });
    if (content === 'notes') await shareNotes();
    if (content === 'drawing') await shareDrawing(record.drawingId);
  }

  return (
    <IconButton
      icon="share"
      label="Share"
      onPress={() =>
        shareRecord().catch((error) => handleError(error, 'Could not share. Try again.'))
      }
    />
  );
}
