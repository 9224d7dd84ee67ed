import type { EditorContent } from '../../core/editor-content';
import { LONG_TYPE_LABELS } from '../../core/record-labels';
import { isLessonType } from '../../core/records';
import { goBack } from '../../navigation/go-back';
import { Button } from '../../ui/Button';
import { FormScreen } from '../../ui/FormScreen';
import { Column, Row } from '../../ui/Layout';
import { DrawingScreen } from '../drawing/DrawingScreen';
import { LastCue } from './LastCue';
import { LessonFields } from './LessonFields';
import { MatchPlayFields } from './MatchPlayFields';
import { RecordTextField } from './RecordTextField';
import { ScheduleFields } from './ScheduleFields';
import { SketchAttachment } from './SketchAttachment';
import { useRecordEditor } from './use-record-editor';

export interface RecordEditorProps {
  initialContent: EditorContent;
  /** True when `initialContent` comes from a draft, and so is unsaved. */
  isResumed: boolean;
}

export function RecordEditor({ initialContent, isResumed }: RecordEditorProps) {
  const { type, isNew } = initialContent;
  const { form, cycleOffer, sketch, padProps, openPad, removeSketch } = useRecordEditor(
    initialContent,
    isResumed,
  );
  if (padProps) return <DrawingScreen {...padProps} />;
  return (
    <FormScreen
      title={`${isNew ? 'New' : 'Edit'} ${LONG_TYPE_LABELS[type].toLowerCase()}`}
      onBack={goBack}
      footer={
        <Row>
          <Button variant="secondary" icon="brush" label="Draw" onPress={openPad} />
          <Column fill>
            <Button label="Save" isBusy={form.isSubmitting} onPress={form.submit} />
          </Column>
        </Row>
      }
    >
      {sketch && <SketchAttachment sketch={sketch} onEdit={openPad} onRemove={removeSketch} />}
      {isNew && <LastCue type={type} />}
      {type === 'tournament' && (
        <RecordTextField form={form} name="name" label="Tournament name" autoCapitalize="words" />
      )}
      <ScheduleFields form={form} type={type} isNew={isNew} />
      {isLessonType(type) ? (
        <LessonFields
          form={form}
          type={type}
          recordId={initialContent.id}
          cycleOffer={cycleOffer}
        />
      ) : (
        <MatchPlayFields form={form} type={type} />
      )}
    </FormScreen>
  );
}
