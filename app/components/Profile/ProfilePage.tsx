import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';

import type { ProfileView } from '../../../domain/contract/discover';
import { useAccount } from '../../hooks/account/useAccount';
import { OfflineBanner } from '../Common/OfflineBanner';
import { Screen } from '../Common/Screen';
import { ConnectionMenuSheet } from '../Connections/ConnectionMenuSheet';
import { TRIP_APPEARANCE } from '../Trips/tripAppearance';
import { ProfileActions } from './ProfileActions';
import { ProfileBody } from './ProfileBody';
import { ProfileHero } from './ProfileHero';
import { ProfileTopBar } from './ProfileTopBar';

type ProfilePageProps = { profile: ProfileView; onBack: () => void };

export function ProfilePage({ profile, onBack }: ProfilePageProps) {
  const isOwnProfile = useAccount().id === profile.id;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));

  const [nextTrip] = profile.trips;
  const gradient = nextTrip ? TRIP_APPEARANCE[nextTrip.type].gradient : 'forest';

  return (
    <Screen
      statusBarStyle="light"
      footer={<ProfileActions member={profile} isOwnProfile={isOwnProfile} />}
    >
      <ProfileTopBar
        title={profile.displayName}
        gradient={gradient}
        scrollOffset={scrollOffset}
        onBack={onBack}
        onOpenMenu={isOwnProfile ? undefined : () => setIsMenuOpen(true)}
      />
      <Animated.ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        onScroll={handleScroll}
        contentContainerStyle={styles.content}
      >
        <ProfileHero profile={profile} gradient={gradient} scrollOffset={scrollOffset} />
        <ProfileBody profile={profile} isOwnProfile={isOwnProfile} />
      </Animated.ScrollView>
      <OfflineBanner />
      {!isOwnProfile && (
        <ConnectionMenuSheet
          member={profile}
          isOpen={isMenuOpen}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
