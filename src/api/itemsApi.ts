import type { PickedPhoto } from '../device/types';
import { baseApi, invalidateList } from './baseApi';
import type { Item, Schemas } from './types';

interface ItemReference {
  listId: string;
  itemId: string;
}

interface ImageUpload {
  photo: PickedPhoto;
  onProgress(fraction: number): void;
}

// A photo on a slow mobile connection needs longer than the default request timeout.
const UPLOAD_TIMEOUT_MS = 120_000;

export const itemsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    createItem: build.mutation<Item, { listId: string; data: Schemas['ItemCreation'] }>({
      query: ({ listId, data }) => ({ method: 'POST', url: `/lists/${listId}/items`, data }),
      invalidatesTags: invalidateList,
    }),
    updateItem: build.mutation<Item, ItemReference & { data: Schemas['ItemUpdate'] }>({
      query: ({ itemId, data }) => ({ method: 'PATCH', url: `/items/${itemId}`, data }),
      invalidatesTags: invalidateList,
    }),
    deleteItem: build.mutation<void, ItemReference>({
      query: ({ itemId }) => ({ method: 'DELETE', url: `/items/${itemId}` }),
      invalidatesTags: invalidateList,
    }),
    moveItem: build.mutation<void, ItemReference & { data: Schemas['ItemMove'] }>({
      query: ({ itemId, data }) => ({ method: 'PUT', url: `/items/${itemId}/position`, data }),
      invalidatesTags: invalidateList,
    }),
    copyItem: build.mutation<Item, { itemId: string } & Schemas['ItemCopy']>({
      query: ({ itemId, ...data }) => ({ method: 'POST', url: `/items/${itemId}/copies`, data }),
      invalidatesTags: invalidateList,
    }),
    unfurlLink: build.mutation<Schemas['LinkDetails'], Schemas['LinkRequest']>({
      query: data => ({ method: 'POST', url: '/unfurl', data }),
    }),
    uploadImage: build.mutation<Schemas['Image'], ImageUpload>({
      query: ({ photo, onProgress }) => {
        const data = new FormData();
        data.append('file', photo.formPart);
        return {
          method: 'POST',
          url: '/images',
          data,
          headers: { 'Content-Type': 'multipart/form-data' },
          timeout: UPLOAD_TIMEOUT_MS,
          onUploadProgress: event => onProgress(event.progress ?? 0),
        };
      },
    }),
  }),
});

export const {
  useCopyItemMutation,
  useCreateItemMutation,
  useDeleteItemMutation,
  useMoveItemMutation,
  useUnfurlLinkMutation,
  useUpdateItemMutation,
  useUploadImageMutation,
} = itemsApi;
