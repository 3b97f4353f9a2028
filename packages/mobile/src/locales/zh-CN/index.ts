import { ask } from "./ask.ts";
import { auth } from "./auth.ts";
import { casting } from "./casting.ts";
import { common } from "./common.ts";
import { downloads } from "./downloads.ts";
import { errors } from "./errors.ts";
import { files } from "./files.ts";
import { manage } from "./manage.ts";
import { navigation } from "./navigation.ts";
import { overview } from "./overview.ts";
import { photos } from "./photos.ts";
import { plans } from "./plans.ts";
import { privacy } from "./privacy.ts";
import { servers } from "./servers.ts";
import { settings } from "./settings.ts";
import { transfers } from "./transfers.ts";
import { videos } from "./videos.ts";
import { widgets } from "./widgets.ts";

export const messages = {
  ask,
  auth,
  casting,
  common,
  downloads,
  errors,
  files,
  manage,
  navigation,
  overview,
  photos,
  plans,
  privacy,
  servers,
  settings,
  transfers,
  videos,
  widgets,
};
