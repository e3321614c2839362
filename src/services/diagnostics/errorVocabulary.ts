/** The only words of an error message that reach the log, in lower case. */
export const ERROR_VOCABULARY = new Set(
  `
  eacces eagain ebusy econnaborted econnrefused econnreset eexist eio eisdir emfile enoent enomem
  enospc enotdir enotfound eperm erofs etimedout sqlite_busy sqlite_corrupt sqlite_full sqlite_ioerr

  a aborted access activate activation active activity after alarm allowed already an and app
  application are argument array at audio authorization authorized available background bad battery
  be because been before blocked broken busy by cache call called camera can can't canceled cancelled
  cannot certificate change channel character closed code completed configuration connect connection
  context convert corrupt could couldn't create current currently data database defined delete denied
  destroyed device did directory disabled disk disturb do does doesn't download due empty enabled end
  error exact exceeded exception exist exists expected expired export failed failure fetch file find
  focus for forbidden foreground format found from full function gps granted handshake has have host
  http i/o illegal in initialized input insufficient internal internet interrupted invalid is isn't
  it iterable its json large left length limit load location locked longer lost malformed mapbox
  maximum memory method missing mode module must native network no not notification notifications
  null number object occurred of offline on only open operation or out pack parse permission
  permissions permitted play player points position properties property provider quota range reach
  read read-only reading record refused region registered rejected released remove request required
  reset resolve resource response restricted result running save saved security sensor server service
  services session set settings size socket sound space ssl stack start started state status stop
  stopped storage style such supported system task temporarily the there this tile time timed timeout
  tls to token too track unable unauthorized unavailable undefined unexpected unknown unreachable
  unsatisfied unsupported update use user valid value version view volume was while with within
  without write

  anchor chart compass engine fix forecast instrument layer relay render screen watch watcher
  `
    .trim()
    .split(/\s+/),
);
