import {createApi} from '@reduxjs/toolkit/query/react';

import {UNREACHABLE} from '../../api/ApiError';
import {selectToken} from '../auth/authSelectors';
import {tokenRefused} from '../auth/authSlice';

/** Calls the API client's `method` with `params` and the session's token. */
async function callApiClient({method, params}, {dispatch, getState, extra}) {
  const token = selectToken(getState());
  try {
    const body = await extra.services.api[method]({token, ...params});
    return {data: body ?? null};
  } catch (error) {
    // A late response must not end the session of the next user.
    if (error.isUnauthorized && token === selectToken(getState())) {
      dispatch(tokenRefused());
    }
    return {error: {code: error.code}};
  }
}

/** Team changes need the server's decision at once, so they bypass the outbox. */
export const teamApi = createApi({
  reducerPath: 'team',
  baseQuery: callApiClient,
  tagTypes: ['Team'],
  keepUnusedDataFor: 0,
  endpoints: build => {
    const buildMutation = method =>
      build.mutation({
        query: params => ({method, params}),
        invalidatesTags: (result, error) =>
          error?.code === UNREACHABLE ? [] : ['Team'],
      });

    return {
      fetchTeam: build.query({
        query: () => ({method: 'fetchTeam'}),
        transformResponse: ({members}) => members,
        providesTags: ['Team'],
      }),
      inviteMember: buildMutation('inviteMember'),
      changeMemberRole: buildMutation('changeMemberRole'),
      removeMember: buildMutation('removeMember'),
    };
  },
});

export const {
  useFetchTeamQuery,
  useInviteMemberMutation,
  useChangeMemberRoleMutation,
  useRemoveMemberMutation,
} = teamApi;
