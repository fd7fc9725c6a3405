<!doctype html>
<html lang="{{.Language}}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{.Heading}}</title>
  </head>
  <body style="margin: 0; padding: 32px 16px; background: #f8fafc; color: #0f172a">
    <table
      role="presentation"
      align="center"
      width="100%"
      style="max-width: 440px; font-family: system-ui, Arial, sans-serif; text-align: center"
    >
      <tr>
        <td style="padding-bottom: 20px; color: #d91a45; font-size: 24px; font-weight: 800">
          Wishbow
        </td>
      </tr>
      <tr>
        <td
          style="
            padding: 32px 24px;
            border: 1px solid #e2e8f0;
            border-radius: 16px;
            background: #ffffff;
          "
        >
          <h1 style="margin: 0 0 20px; font-size: 22px; line-height: 28px">{{.Heading}}</h1>
          <p
            style="
              margin: 0 0 20px;
              padding: 16px 0 16px 8px;
              border-radius: 14px;
              background: #fff1f3;
              color: #be123c;
              font-size: 36px;
              font-weight: 800;
              letter-spacing: 8px;
            "
          >
            {{.Code}}
          </p>
          <p style="margin: 0; color: #475569; font-size: 15px; line-height: 22px">
            {{.Instruction}}
          </p>
        </td>
      </tr>
      <tr>
        <td style="padding: 20px 24px 0; color: #5f6e84; font-size: 13px; line-height: 18px">
          {{.Footer}}
        </td>
      </tr>
    </table>
  </body>
</html>
