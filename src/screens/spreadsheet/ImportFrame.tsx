import { goBack } from '../../navigation/go-back';
import { Screen, type ScreenProps } from '../../ui/Screen';

interface ImportFrameProps extends Pick<ScreenProps, 'children' | 'footer'> {
  fileName?: string;
}

export function ImportFrame({ fileName, ...screenProps }: ImportFrameProps) {
  return <Screen title="Import spreadsheet" subtitle={fileName} onBack={goBack} {...screenProps} />;
}
