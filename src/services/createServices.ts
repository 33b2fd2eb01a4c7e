import { ApiClient } from '../api/ApiClient';
import { openDatabase } from '../database/Database';
import type { Platform } from '../platform/Platform';
import { AccountService } from './account/AccountService';
import { AssetService } from './assets/AssetService';
import { AutomationService } from './automations/AutomationService';
import { BillingService } from './billing/BillingService';
import { RestoreService } from './backup/RestoreService';
import { CalendarImportService } from './calendar/CalendarImportService';
import { CalendarService } from './calendar/CalendarService';
import { ExportService } from './export/ExportService';
import { CatalogueService } from './catalogues/CatalogueService';
import { GraphService } from './graph/GraphService';
import { startCrashReporting } from './crashReports/startCrashReporting';
import { ImportService } from './import/ImportService';
import { LinkService } from './links/LinkService';
import { EditingService } from './editing/EditingService';
import { ObjectListService } from './lists/ObjectListService';
import { HistoryService } from './history/HistoryService';
import { DataStore } from './objects/DataStore';
import { ObjectService } from './objects/ObjectService';
import { PreferenceService } from './preferences/PreferenceService';
import { QueryService } from './query/QueryService';
import { SavedQueryService } from './query/SavedQueryService';
import { ReminderService } from './reminders/ReminderService';
import { TableService } from './tables/TableService';
import { TemplateService } from './templates/TemplateService';
import { TimelogService } from './timelogs/TimelogService';
import { TopicService } from './topics/TopicService';
import { ObjectTransferService } from './transfer/ObjectTransferService';
import { TrashService } from './trash/TrashService';
import { ScheduleService } from './triggers/ScheduleService';
import { ShortcutService } from './triggers/ShortcutService';
import { SearchService } from './search/SearchService';
import { ConflictService } from './sync/ConflictService';
import { DeviceIdentity } from './sync/DeviceIdentity';
import { SyncService } from './sync/SyncService';
import { TutorialService } from './tutorials/TutorialService';
import { CustomTypeService } from './types/CustomTypeService';
import { UniverseService } from './universes/UniverseService';

export interface Services {
  accountService: AccountService;
  assetService: AssetService;
  automationService: AutomationService;
  billingService: BillingService;
  conflictService: ConflictService;
  calendarImportService: CalendarImportService;
  calendarService: CalendarService;
  catalogueService: CatalogueService;
  customTypeService: CustomTypeService;
  dataStore: DataStore;
  editingService: EditingService;
  exportService: ExportService;
  historyService: HistoryService;
  importService: ImportService;
  graphService: GraphService;
  linkService: LinkService;
  objectListService: ObjectListService;
  objectService: ObjectService;
  objectTransferService: ObjectTransferService;
  preferenceService: PreferenceService;
  queryService: QueryService;
  reminderService: ReminderService;
  restoreService: RestoreService;
  savedQueryService: SavedQueryService;
  scheduleService: ScheduleService;
  searchService: SearchService;
  shortcutService: ShortcutService;
  syncService: SyncService;
  timelogService: TimelogService;
  tableService: TableService;
  templateService: TemplateService;
  topicService: TopicService;
  trashService: TrashService;
  tutorialService: TutorialService;
  universeService: UniverseService;
}

/** Opens and migrates the database, and passes each service its dependencies. */
export async function createServices(platform: Platform): Promise<Services> {
  const { clock, fileStorage, idGenerator } = platform;
  const database = await openDatabase(platform.sqlDriver);
  const deviceIdentity = new DeviceIdentity(database, platform);
  const deviceId = await deviceIdentity.loadDeviceId();
  const dataStore = new DataStore({ database, clock, idGenerator, deviceId });
  const editingService = new EditingService(dataStore, clock, idGenerator);
  const assetService = new AssetService(
    dataStore,
    fileStorage,
    idGenerator,
    editingService,
  );
  const apiClient = new ApiClient(platform.serverConnection);
  const accountService = new AccountService({
    apiClient,
    assetService,
    clock,
    dataStore,
    deviceIdentity,
    editingService,
    secureStorage: platform.secureStorage,
  });
  await accountService.loadState();
  const syncService = new SyncService({
    accountService,
    apiClient,
    assetService,
    dataStore,
    deviceIdentity,
    editingService,
    externalStorage: platform.externalStorage,
    networkStatus: platform.networkStatus,
  });
  await syncService.loadState();
  const topicService = new TopicService(
    apiClient,
    accountService,
    platform.networkStatus,
  );
  const exportService = new ExportService({
    assetService,
    dataStore,
    editingService,
    platform,
  });
  const automationService = new AutomationService({
    clock,
    dataStore,
    deviceLocale: platform.deviceLocale,
    editingService,
    idGenerator,
    stepServices: {
      clipboard: platform.clipboard,
      exportService,
      topicService,
    },
  });
  const preferenceService = new PreferenceService(dataStore);
  const catalogueService = new CatalogueService({
    accountService,
    apiClient,
    clock,
    networkStatus: platform.networkStatus,
    preferenceService,
  });
  startCrashReporting(
    platform.crashReporter,
    accountService,
    automationService,
  );
  return {
    accountService,
    assetService,
    automationService,
    billingService: new BillingService({
      accountService,
      apiClient,
      billing: platform.billing,
      dataStore,
      networkStatus: platform.networkStatus,
    }),
    conflictService: new ConflictService(dataStore),
    calendarImportService: new CalendarImportService(
      dataStore,
      platform.deviceCalendar,
      clock,
    ),
    calendarService: new CalendarService(dataStore),
    catalogueService,
    customTypeService: new CustomTypeService(dataStore, platform.deviceLocale),
    dataStore,
    editingService,
    exportService,
    historyService: new HistoryService(dataStore),
    importService: new ImportService(dataStore, assetService, platform),
    graphService: new GraphService(dataStore),
    linkService: new LinkService(dataStore),
    objectListService: new ObjectListService(dataStore),
    objectService: new ObjectService(dataStore),
    objectTransferService: new ObjectTransferService(dataStore),
    preferenceService,
    queryService: new QueryService(dataStore, clock),
    reminderService: new ReminderService(
      dataStore,
      platform.notifications,
      clock,
    ),
    restoreService: new RestoreService(dataStore, assetService, clock),
    savedQueryService: new SavedQueryService(dataStore),
    scheduleService: new ScheduleService({
      automationService,
      dataStore,
      platform,
      preferenceService,
      syncService,
    }),
    searchService: new SearchService(dataStore),
    shortcutService: new ShortcutService(automationService, platform),
    tableService: new TableService(dataStore, clock),
    syncService,
    topicService,
    templateService: new TemplateService({
      assetService,
      catalogueService,
      clock,
      dataStore,
    }),
    trashService: new TrashService(dataStore, assetService),
    timelogService: new TimelogService(dataStore),
    tutorialService: new TutorialService(
      dataStore,
      catalogueService,
      platform.bundledVideos,
      apiClient,
    ),
    universeService: new UniverseService(dataStore),
  };
}
