import { exportItem, type ExportRequest } from "@inkfern/core/exporting";
import { useAction, type Action } from "../../hooks";
import { useAccountScope } from "../../session";

/** Offers stored entities as one SillyTavern file, through the share sheet or a download. */
export function useExport(): Action<[request: ExportRequest]> {
  const { library, services, signal } = useAccountScope();
  return useAction(async request => {
    const context = { library, imageResizer: services.imageResizer, signal };
    const { mimeType, ...file } = await exportItem(context, request);
    await services.shareSheet.shareFile(file, mimeType);
  });
}
