import {createAction} from '@reduxjs/toolkit';

import type {ServerEvent} from '@jobsite/core/protocol';

/** Every event from the socket, for any slice to reduce. Voice and positions never pass here. */
export const serverEventReceived = createAction<ServerEvent>('socket/serverEventReceived');
