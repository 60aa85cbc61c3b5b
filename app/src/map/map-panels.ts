import type { ProvinceCode } from '@mining-claims/core/provinces/province-config';
import { useNavigation } from '@react-navigation/native';
import { atom, useStore } from 'jotai';
import { useMemo } from 'react';
import type { PanelParams } from '../navigation/params';
import { currentProvinceAtom } from '../state/province';

export interface OpenPanel {
  /** Differs between two openings of one panel, so that the second starts afresh. */
  key: number;
  name: keyof PanelParams;
  params: unknown;
  province: ProvinceCode | null;
}

const allPanelsAtom = atom<OpenPanel[]>([]);
let nextPanelKey = 0;

/** The panels over the map. Only the last is rendered. A change of province closes them. */
export const panelStackAtom = atom((get) =>
  get(allPanelsAtom).filter((panel) => panel.province === get(currentProvinceAtom)),
);

export interface MapPanels {
  /** From any screen: goes to the map, switches to `province` if given, and replaces the open panels. */
  openPanel<Name extends keyof PanelParams>(
    name: Name,
    params: PanelParams[Name],
    province?: ProvinceCode,
  ): void;
  /** From a panel: opens another, which returns to this one when closed. */
  pushPanel<Name extends keyof PanelParams>(name: Name, params: PanelParams[Name]): void;
  closePanel(): void;
  closeAllPanels(): void;
}

export function useMapPanels(): MapPanels {
  const store = useStore();
  const navigation = useNavigation();
  return useMemo(() => {
    function createPanel(name: keyof PanelParams, params: unknown): OpenPanel {
      return { key: nextPanelKey++, name, params, province: store.get(currentProvinceAtom) };
    }
    return {
      openPanel(name, params, province) {
        if (province) void store.set(currentProvinceAtom, province);
        store.set(allPanelsAtom, [createPanel(name, params)]);
        navigation.navigate('Tabs', { screen: 'Map' }, { pop: true });
      },
      pushPanel: (name, params) =>
        store.set(allPanelsAtom, [...store.get(panelStackAtom), createPanel(name, params)]),
      closeAllPanels: () => store.set(allPanelsAtom, []),
      closePanel: () => store.set(allPanelsAtom, store.get(panelStackAtom).slice(0, -1)),
    };
  }, [store, navigation]);
}
