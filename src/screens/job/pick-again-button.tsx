import Images from 'lucide-react-native/icons/images';

import type { Mode } from '../../model/export-options';
import { Button } from '../../ui/components/button';
import { strings } from '../../ui/strings';
import { useSourcePicker } from '../shared/use-source-picker';

export function PickAgainButton({ mode }: { mode: Mode }) {
  const pickSource = useSourcePicker();

  return <Button label={strings.common.pickAgain} icon={Images} onPress={() => pickSource(mode)} />;
}
