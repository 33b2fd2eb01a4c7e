import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../../components';
import { useObjectTypes } from '../../../hooks/useObjectTypes';
import { indexById } from '../../../models/arrays';
import type { MarkdownBody } from '../../../models/objectTypes/markdownBody';
import type { ObjectHeader } from '../../../models/records';
import { useListLiveHeadersQuery } from '../../../store/objectsApi';
import type {
  LinkBinding,
  PageOptions,
  ViewMode,
} from '../../../webviews/markdown/protocol';

/** Everything that the page shows besides the text. Typing does not change the result's identity. */
export function usePageOptions(
  { links, images }: MarkdownBody,
  mode: ViewMode,
): PageOptions {
  const { t } = useTranslation();
  const { typeColors } = useTheme();
  const { getType } = useObjectTypes();
  const objectIds = useMemo(() => links.map(link => link.objectId), [links]);
  const { data: headers, currentData } = useListLiveHeadersQuery(objectIds);
  // After a link is added, `headers` lacks its object until the next result.
  const areHeadersCurrent = currentData !== undefined;

  return useMemo(() => {
    const headersById = indexById(headers ?? []);

    function describeObject(header: ObjectHeader): LinkBinding['object'] {
      const { icon, color } = getType(header.typeId);
      return {
        title: header.title || t('objects.untitled'),
        // A synced custom type may name an icon that this version lacks.
        iconCodePoint: glyphMap[icon] ?? glyphMap['shape-outline'],
        color: typeColors[color].icon,
      };
    }

    return {
      mode,
      images,
      links: links.map(({ target, objectId }) => {
        const header = headersById.get(objectId);
        return {
          target,
          isDeleted: areHeadersCurrent && header === undefined,
          object: header && describeObject(header),
        };
      }),
      labels: {
        text: t('editor.text'),
        placeholder: t('editor.textPlaceholder'),
        empty: t('notes.empty'),
        task: t('notes.tools.task'),
        deletedLink: t('notes.links.deleted'),
        unboundLink: t('notes.links.unbound'),
        missingImage: t('notes.images.missing'),
        remoteImage: t('notes.images.remote'),
      },
    };
  }, [areHeadersCurrent, getType, headers, images, links, mode, t, typeColors]);
}
