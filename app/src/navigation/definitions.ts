import type { ComponentType } from 'react';

/** A screen of the root stack receives its parameters as `route.params`. */
export type ScreenDefinitions<Params> = {
  [Name in keyof Params]: {
    component: ComponentType<{ route: { params: Params[Name] } }>;
    /** Slides up from the bottom. */
    isModal?: boolean;
  };
};

/** A panel is a sheet or a tool over the map. It receives its parameters as `params`. */
export type PanelDefinitions<Params> = {
  [Name in keyof Params]: {
    component: ComponentType<{ params: Params[Name] }>;
    /** A tool replaces the search bar with its own `MapToolBar`, and taps open no records. */
    isTool?: boolean;
  };
};
