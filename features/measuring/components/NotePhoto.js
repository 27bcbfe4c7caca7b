import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import { convertToScreenPoint } from '../../../lib/drawing/viewport';

export default function NotePhoto({ uri, page, viewport }) {
  const { t } = useTranslation();
  const corner = convertToScreenPoint(viewport, { x: -page.width / 2, y: -page.height / 2 });
  const frame = {
    position: 'absolute',
    left: corner.x,
    top: corner.y,
    width: page.width * viewport.scale,
    height: page.height * viewport.scale,
  };
  // With resizeMethod "scale", Android decodes the photo once instead of at each zoom.
  return (
    <Image
      alt={t('measuring.photo.description')}
      source={{ uri }}
      resizeMode="contain"
      resizeMethod="scale"
      fadeDuration={0}
      style={frame}
    />
  );
}
