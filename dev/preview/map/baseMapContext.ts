// Tells every preview map whether the base map is available.

import { createContext } from 'react';

export const BaseMapContext = createContext(true);
