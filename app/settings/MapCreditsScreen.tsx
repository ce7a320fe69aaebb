import type { ReactNode } from 'react';

import { Banner } from '../components/Banner';
import { ListCard } from '../components/Card';
import { Icon } from '../components/Icon';
import { ListRow } from '../components/ListRow';
import { FormScreen } from '../components/Screen';
import { ScrollBody } from '../components/scrolling';
import { useServices } from '../ServicesContext';

const CREDITS = [
  {
    icon: 'map',
    title: '© OpenStreetMap contributors',
    detail: 'Streets, places and addresses, under the Open Database License',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    icon: 'earth',
    title: 'Natural Earth',
    detail: 'The world outline, in the public domain',
    url: 'https://www.naturalearthdata.com',
  },
  { icon: 'layers', title: 'MapLibre', detail: 'Draws the map', url: 'https://maplibre.org' },
  {
    icon: 'navigate',
    title: 'Valhalla',
    detail: 'Finds routes and arrival times',
    url: 'https://github.com/valhalla/valhalla',
  },
] as const;

export function MapCreditsScreen(): ReactNode {
  const { device, region } = useServices();
  return (
    <FormScreen title="Map credits">
      <ScrollBody>
        <ListCard>
          {CREDITS.map(({ url, ...rowProps }) => (
            <ListRow
              key={url}
              {...rowProps}
              trailing={<Icon name="open-outline" size={20} />}
              onPress={() => device.links.openUrl(url)}
            />
          ))}
        </ListCard>
        <Banner
          icon="information-circle"
          message={`Nearly covers ${region.name}. Arrival times assume typical speeds, not live traffic.`}
        />
      </ScrollBody>
    </FormScreen>
  );
}
