import { useTranslation } from 'react-i18next';
import { ListGroup, SectionHeader } from '../ui/index.js';

/** `name` is a key of `settings.sections`, and `children` are rows. */
export function SettingsSection({ name, children }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t(`settings.sections.${name}`)} />
      <ListGroup>{children}</ListGroup>
    </>
  );
}
