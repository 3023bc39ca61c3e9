import type { SectionName } from '../../hooks/profileForm/profileSections';
import { Panel } from '../Common/Panel';
import { AboutSection } from './AboutSection';
import { BasicsSection } from './BasicsSection';
import { HomeSection } from './HomeSection';
import { PhotosSection } from './PhotosSection';

type ProfileSectionPanelProps = { section: SectionName };

export function ProfileSectionPanel({ section }: ProfileSectionPanelProps) {
  return (
    <Panel variant="form">
      {section === 'basics' && <BasicsSection />}
      {section === 'home' && <HomeSection />}
      {section === 'about' && <AboutSection />}
      {section === 'photos' && <PhotosSection />}
    </Panel>
  );
}
