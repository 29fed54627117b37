import type { AdminMenu } from '@cafe/contract/admin/menus';
import { Button, Menu, Tabs } from '@mantine/core';
import { ChevronDown, Upload } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link, useNavigate } from 'react-router';
import { api } from '../api/api';
import { PageHeader } from '../ui/page';
import { saveFile } from '../ui/save-file';
import { QueryState } from '../ui/states';
import { ArchiveTab } from './archive-tab';
import { CafeSelect } from './cafe-select';
import { GroupsTab } from './groups-tab';
import { ItemsTab } from './items/items-tab';
import './menus.css';
import { showFailure, useCafeId, useMenu } from './use-menu';

export default function MenuPage(): ReactNode {
  const cafeId = useCafeId();
  const query = useMenu();
  const navigate = useNavigate();
  const download = (format: 'csv' | 'xlsx'): void => {
    api('GET /api/admin/cafes/:cafeId/menu/export', {
      params: { cafeId },
      query: { format },
      raw: true,
    })
      .then((reply) => saveFile(reply, `${query.data?.cafeName} menu.${format}`))
      .catch(showFailure);
  };
  return (
    <>
      <PageHeader
        title="Menus"
        description="Customers see each change as soon as it is saved."
        actions={
          <>
            <CafeSelect
              aria-label="Cafe"
              value={cafeId}
              onChange={(id) => navigate(`/menus/${id}`)}
            />
            <Button
              component={Link}
              to="import"
              variant="default"
              leftSection={<Upload size={18} />}
            >
              Import
            </Button>
            <Menu position="bottom-end">
              <Menu.Target>
                <Button
                  variant="default"
                  rightSection={<ChevronDown size={18} />}
                  disabled={!query.data?.items.length}
                >
                  Export or copy
                </Button>
              </Menu.Target>
              <Menu.Dropdown>
                <Menu.Item fz="md" onClick={() => download('xlsx')}>
                  Export for Excel
                </Menu.Item>
                <Menu.Item fz="md" onClick={() => download('csv')}>
                  Export as CSV
                </Menu.Item>
                <Menu.Item fz="md" component={Link} to="copy">
                  Copy to another cafe
                </Menu.Item>
              </Menu.Dropdown>
            </Menu>
          </>
        }
      />
      <QueryState query={query}>{(menu) => <MenuTabs key={cafeId} menu={menu} />}</QueryState>
    </>
  );
}

function MenuTabs({ menu }: { menu: AdminMenu }): ReactNode {
  return (
    <Tabs defaultValue="items" keepMounted={false} classNames={{ tab: 'menu-tab' }}>
      <Tabs.List mb="md">
        <Tabs.Tab value="items">Items</Tabs.Tab>
        <Tabs.Tab value="groups">Option groups</Tabs.Tab>
        <Tabs.Tab value="archived">Archived</Tabs.Tab>
      </Tabs.List>
      <Tabs.Panel value="items">
        <ItemsTab whole={menu} />
      </Tabs.Panel>
      <Tabs.Panel value="groups">
        <GroupsTab whole={menu} />
      </Tabs.Panel>
      <Tabs.Panel value="archived">
        <ArchiveTab menu={menu} />
      </Tabs.Panel>
    </Tabs>
  );
}
