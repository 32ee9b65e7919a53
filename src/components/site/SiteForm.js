import CustomerChooser from '../customer/CustomerChooser';
import LocationField from '../map/LocationField';
import SiteFields from './SiteFields';

/** Edits every field of a siteSchema `form`. */
export default function SiteForm({form}) {
  return (
    <>
      <CustomerChooser form={form} />
      <SiteFields form={form} />
      <LocationField form={form} />
    </>
  );
}
