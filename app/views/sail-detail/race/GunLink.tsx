import type {Race} from '@sailtrack/core/analysis';
import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {useFormat} from '../../../locale/format';
import {useText} from '../../../locale/text';
import {useNavigation} from '../../../navigation/useNavigation';
import {TOUCH_TARGET} from '../../../theme';
import {Icon} from '../../../ui/icons/Icon';
import {Text} from '../../../ui/Text';
import {Touchable} from '../../../ui/Touchable';
import type {Reading} from '../reading';
import {messages} from './messages';

interface GunLinkProps extends Pick<Reading, 'whole' | 'ownId'> {
  race: Race;
}

const sheet = StyleSheet.create({
  link: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  words: {flexShrink: 1, fontWeight: '600'},
});

/** A gun that the track gave reads as an estimate. */
export const useGunName = ({whole}: Pick<Reading, 'whole'>) => {
  const text = useText();
  const time = useFormat().timeIn(whole);
  return ({gun, source}: Race) =>
    text(source === 'entered' ? messages.gun : messages.gunAbout, {
      time: time(gun.t),
    });
};

/** When the gun went. The sail's owner corrects it with a tap. */
export const GunLink: FC<GunLinkProps> = ({whole, ownId, race}) => {
  const text = useText();
  const {open} = useNavigation();
  const gun = useGunName({whole})(race);
  return ownId ? (
    <Touchable
      aria-label={text(messages.correctGun, {gun})}
      onPress={() => open('EditRaces', {sailId: ownId, atMs: race.gun.t})}
      style={sheet.link}>
      <Text variant="caption" color="accent" style={sheet.words}>
        {gun}
      </Text>
      <Icon name="pencil-outline" color="accent" size={16} />
    </Touchable>
  ) : (
    <Text variant="caption">{gun}</Text>
  );
};
