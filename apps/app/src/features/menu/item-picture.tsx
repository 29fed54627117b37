import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { API_ADDRESS } from '../../platform/api-address';
import { Picture } from '../../platform/picture';
import { Icon } from '../../ui/icon';
import { makeStyles } from '../../ui/theme';

interface ItemPictureProps {
  url: string | null;
  size: 'small' | 'large';
  style: StyleProp<ViewStyle>;
}

/** Hidden from screen readers, since the item's name is beside it. */
export function ItemPicture({ url, size, style }: ItemPictureProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.ground, style]}>
      {url ? (
        <Picture source={`${API_ADDRESS}${url}?size=${size}`} lazy={size === 'small'} />
      ) : (
        <Icon icon={Utensils} color="hero" size={size === 'small' ? 28 : 56} />
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  ground: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.picture,
  },
}));
